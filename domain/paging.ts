/** Where a page ended: the last item's sort value and document id. */
export type Cursor = [value: number, id: string];

export interface Page<Item> {
  items: Item[];
  /** The `after` of the next page, or null at the end. */
  next: Cursor | null;
}
