export interface Point {
  x: number;
  y: number;
}

/** A run of text as a recogniser returns it. Corners go clockwise from the top left. */
export interface RecognizedLine {
  text: string;
  corners: Point[];
}

export interface ReceiptItem {
  name: string;
  quantity: number;
  priceCents: number;
}

export interface ReceiptDraft {
  items: ReceiptItem[];
  /** What was added on top. VAT inside the prices is 0. */
  taxCents: number;
  tipCents: number;
  serviceCents: number;
  discountCents: number;
  /** Null where no total could be read. */
  totalCents: number | null;
}
