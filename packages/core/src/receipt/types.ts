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
  /** The host should check this row against the paper. */
  doubtful?: true;
}

/** A discount or charge on some items only. It is not part of the bill's own charges. */
export interface ReceiptAdjustment {
  kind: 'discount' | 'tax' | 'service';
  cents: number;
  itemIndexes: number[];
  label?: string;
}

export interface ReceiptAmounts {
  items: ReceiptItem[];
  adjustments: ReceiptAdjustment[];
  /** What was added on top. VAT inside the prices is 0. */
  taxCents: number;
  tipCents: number;
  serviceCents: number;
  discountCents: number;
  /** Null where no total could be read. */
  totalCents: number | null;
}

export interface ReceiptDraft extends ReceiptAmounts {
  /** The restaurant's name, or null where no line is clearly that. */
  merchant: string | null;
  /** The reading took a guess, so its adding up is no proof. True whenever a row is doubtful. */
  guessed: boolean;
}

export interface JoinedReceipt extends ReceiptDraft {
  /** How many of the further photo's rows were at hand already, and so were left out. */
  repeated: number;
}
