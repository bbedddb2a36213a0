interface PluralForms {
  zero?: string;
  one?: string;
  two?: string;
  few?: string;
  many?: string;
  other: string;
}

/** The shape that a translation of the English `Source` must have. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string
    ? string
    : Source[Key] extends PluralForms
      ? PluralForms
      : Translation<Source[Key]>;
};

/** The dotted path of every string and set of plural forms in `Source`. */
export type KeyPath<Source> = {
  [Key in keyof Source & string]: Source[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Source[Key]>}`;
}[keyof Source & string];
