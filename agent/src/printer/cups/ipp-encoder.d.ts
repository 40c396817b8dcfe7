declare module 'ipp-encoder' {
  export interface AttributeGroup {
    tag: number;
    attributes: { tag: number; name: string; value: unknown[] }[];
  }

  export interface Request {
    operationId: number;
    requestId: number;
    groups: AttributeGroup[];
  }

  export const CONSTANTS: Record<
    | 'OPERATION_ATTRIBUTES_TAG'
    | 'PRINTER_ATTRIBUTES_TAG'
    | 'CHARSET'
    | 'NATURAL_LANG'
    | 'KEYWORD'
    | 'CLIENT_ERROR_BAD_REQUEST'
    | 'CLIENT_ERROR_NOT_FOUND',
    number
  >;
  export const request: {
    encodingLength(request: Request): number;
    encode(request: Request, buffer: Buffer): Buffer;
  };
  export const response: {
    decode(buffer: Buffer): { statusCode: number; groups: AttributeGroup[] };
  };
}
