export interface BillingServer {
  verify(receipt: string): Promise<unknown>;
}
