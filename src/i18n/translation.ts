/** The shape of an English area with any text in it, so that `tsc` reports a missing key. */
export type Translation<Area> = {
  [Key in keyof Area]: Area[Key] extends string ? string : Translation<Area[Key]>;
};

export type ErrorText = {
  title: string;
  message: string;
};
