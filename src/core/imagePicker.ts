export interface ImagePickerOptions {
  /** Lets the user crop the image to a square, where the platform has an editor. */
  isSquare?: boolean;
}

export interface ImagePicker {
  /** Resolves to the chosen file's bytes, or to null when the user cancels. */
  pickImage(options: ImagePickerOptions): Promise<Uint8Array | null>;
}
