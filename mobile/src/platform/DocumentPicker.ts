export type PickedDocument =
  { status: 'picked'; text: string } | { status: 'tooLarge' } | { status: 'cancelled' };

export interface DocumentPicker {
  /** Reads the chosen file as UTF-8, unless it exceeds `maxBytes`. */
  pickTextDocument(maxBytes: number): Promise<PickedDocument>;
}
