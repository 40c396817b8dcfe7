import { SECOND_MS } from '@boothline/domain';
import axios from 'axios';
import ipp from 'ipp-encoder';

const { CONSTANTS } = ipp;
const CUPS_GET_PRINTERS = 0x4002;
const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;

/** Every IPP attribute is a list of values. */
export type IppAttributes = Record<string, unknown[]>;

function encodeRequest(attributeNames: string[]): Buffer {
  const attributes = [
    { tag: CONSTANTS.CHARSET, name: 'attributes-charset', value: ['utf-8'] },
    { tag: CONSTANTS.NATURAL_LANG, name: 'attributes-natural-language', value: ['en'] },
    { tag: CONSTANTS.KEYWORD, name: 'requested-attributes', value: attributeNames },
  ];
  const groups = [{ tag: CONSTANTS.OPERATION_ATTRIBUTES_TAG, attributes }];
  const request = { operationId: CUPS_GET_PRINTERS, requestId: 1, groups };
  return ipp.request.encode(request, Buffer.alloc(ipp.request.encodingLength(request)));
}

/** Returns the named attributes of each printer of the CUPS server at `socketPath`. */
export async function requestCupsPrinters(
  socketPath: string,
  attributeNames: string[],
): Promise<IppAttributes[]> {
  const { data } = await axios.post<Buffer>('http://localhost/', encodeRequest(attributeNames), {
    socketPath,
    proxy: false,
    maxRedirects: 0,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { 'Content-Type': 'application/ipp' },
    responseType: 'arraybuffer',
  });
  const { statusCode, groups } = ipp.response.decode(data);
  if (statusCode === CONSTANTS.CLIENT_ERROR_NOT_FOUND) return [];
  if (statusCode >= CONSTANTS.CLIENT_ERROR_BAD_REQUEST) {
    throw new Error(`CUPS-Get-Printers failed with statusCode 0x${statusCode.toString(16)}`);
  }
  return groups
    .filter(({ tag }) => tag === CONSTANTS.PRINTER_ATTRIBUTES_TAG)
    .map(({ attributes }) =>
      Object.fromEntries(attributes.map(({ name, value }) => [name, value])),
    );
}
