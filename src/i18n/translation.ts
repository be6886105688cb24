type PluralSuffix = 'zero' | 'two' | 'few' | 'many';

/** Every key of the English `Source`, plus the further plural forms that a language may need. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & {
  [
    Key in keyof Source as Key extends `${infer Base}_other` ? `${Base}_${PluralSuffix}` : never
  ]?: string;
};
