import type { AnswerSource } from '@boothline/domain';
import { type HelpTarget, parseHelpLink } from '@boothline/domain/src/help';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import Markdown, {
  type ASTNode,
  MarkdownIt,
  type RenderRules,
} from 'react-native-markdown-display';

import { useOpenHelpTarget } from '../../hooks/useOpenHelpTarget';
import { strings } from '../../locales/en';
import { usePalette } from '../../theme/usePalette';
import { Text } from '../ui/Text';
import { createMarkdownStyles, LINE_HEIGHT } from './markdownStyles';

/** HTML and the detection of bare URLs are off by default. Without `image`, nothing is fetched. */
const PARSER = MarkdownIt().disable(['image', 'table']);

function ListItem({ step, children }: { step: number | null; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-start gap-2.5">
      {step === null ? (
        <View className="ml-1 mt-[9px] h-1.5 w-1.5 rounded-full bg-secondary" />
      ) : (
        <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-primaryTint px-1">
          <Text variant="captionStrong" color="primary" aria-label={strings.help.step(step)}>
            {step}
          </Text>
        </View>
      )}
      <View className="flex-1 gap-2">{children}</View>
    </View>
  );
}

/** Replaces both link rules, since the library's own pass any URL to the operating system. */
function createRules(
  resolveLink: (href: string) => HelpTarget | null,
  openTarget: (target: HelpTarget) => void,
): RenderRules {
  return {
    link({ key, attributes, children: nodes }, children, _parents, styles) {
      const target = resolveLink(attributes.href);
      if (target === null) return <NativeText key={key}>{extractText(nodes)}</NativeText>;
      return (
        <NativeText key={key} role="link" style={styles.link} onPress={() => openTarget(target)}>
          {children}
        </NativeText>
      );
    },
    blocklink: ({ key, children: nodes }) => <Text key={key}>{extractText(nodes)}</Text>,
    textgroup: ({ key }, children) => (
      <Text key={key} style={{ lineHeight: LINE_HEIGHT }}>
        {children}
      </Text>
    ),
    list_item: ({ key, index }, children, [list]) => (
      <ListItem
        key={key}
        step={list?.type === 'ordered_list' ? Number(list.attributes.start ?? 1) + index : null}
      >
        {children}
      </ListItem>
    ),
  };
}

/** Drops the link style that the rendered children have inherited. */
function extractText(nodes: ASTNode[]): string {
  return nodes
    .map((node) => (node.children.length > 0 ? extractText(node.children) : node.content))
    .join('');
}

interface HelpMarkdownProps {
  text: string;
  /** The booths that may be linked. A link to any other is plain text. */
  sources?: AnswerSource[];
}

/** Renders untrusted Markdown. Only links to guides and to `sources` can be tapped. */
export const HelpMarkdown = memo(function HelpMarkdown({
  text,
  sources = [],
}: HelpMarkdownProps): ReactElement {
  const palette = usePalette();
  const openTarget = useOpenHelpTarget();

  function resolveLink(href: string): HelpTarget | null {
    const target = parseHelpLink(href);
    const isAllowed =
      target && ('guideId' in target || sources.some((source) => source.href === href));
    return isAllowed ? target : null;
  }

  return (
    <Markdown
      markdownit={PARSER}
      rules={createRules(resolveLink, openTarget)}
      style={createMarkdownStyles(palette)}
    >
      {text}
    </Markdown>
  );
});
