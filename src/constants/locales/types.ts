type PluralForms = { other: string } & Partial<
  Record<'zero' | 'one' | 'two' | 'few' | 'many', string>
>;

/** The shape of the Malay source, which every other language must match key for key. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string
    ? string
    : IsPlural<Source[Key]> extends true
      ? PluralForms
      : Translation<Source[Key]>;
};

/** In the Malay source, a plural is an object whose only key is `other`. */
type IsPlural<Value> = keyof Value extends 'other' ? true : false;

export type KeyPath<Source> = {
  [Key in keyof Source & string]: Source[Key] extends string
    ? Key
    : IsPlural<Source[Key]> extends true
      ? Key
      : `${Key}.${KeyPath<Source[Key]>}`;
}[keyof Source & string];
