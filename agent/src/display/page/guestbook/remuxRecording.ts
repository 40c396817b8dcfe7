import {
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';

/**
 * `MediaRecorder` writes a stream: WebM without a duration or cues, or fragmented MP4. This copies
 * the packets into a file with a duration and an index. On failure it returns `recording` as it is.
 */
export async function remuxRecording(recording: Blob): Promise<Blob> {
  const { type } = recording;
  const input = new Input({ source: new BlobSource(recording), formats: [MP4, WEBM] });
  const format = type.endsWith('/mp4')
    ? new Mp4OutputFormat({ fastStart: 'in-memory' })
    : new WebMOutputFormat();
  const target = new BufferTarget();
  try {
    const conversion = await Conversion.init({ input, output: new Output({ format, target }) });
    if (conversion.discardedTracks.length > 0) return recording;
    await conversion.execute();
    return target.buffer ? new Blob([target.buffer], { type }) : recording;
  } catch (error) {
    console.error(`Remuxing a recording of type ${type} failed`, error);
    return recording;
  } finally {
    input.dispose();
  }
}
