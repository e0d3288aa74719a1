/** The parts of the untyped `sip` package that the driver uses. */
declare module 'sip' {
  interface Transaction {
    send(response: object): void;
    message(message: object): void;
  }

  export interface Connection {
    protocol: string;
    send(message: object): void;
    release(): void;
  }

  interface TransactionLayer {
    createServerTransaction(request: object, connection: Connection): Transaction;
    createClientTransaction(
      connection: Connection,
      request: object,
      listener: (response: { status: number }) => void,
    ): Transaction;
    getServer(request: object): Transaction | undefined;
    getClient(response: object): Transaction | undefined;
    destroy(): void;
  }

  const sip: {
    parse(text: string): unknown;
    parseUri(uri: string): { user?: string } | undefined;
    stringify(message: object): string;
    makeResponse(request: object, status: number, reason: string, extension?: object): object;
    makeTransactionLayer(): TransactionLayer;
  };
  export default sip;
}

declare module 'sip/digest.js' {
  const digest: {
    calculateHA1(context: { user: string; realm: string; password: string }): string;
    calculateDigest(context: Record<string, string | undefined>): string;
  };
  export default digest;
}
