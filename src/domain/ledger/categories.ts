export const CATEGORY_KINDS = ['expense', 'income'] as const;
export type CategoryKind = (typeof CATEGORY_KINDS)[number];

export const CATEGORY_ICON_NAMES = [
  'utensils',
  'coffee',
  'house',
  'bus',
  'car',
  'bag',
  'shirt',
  'plug',
  'phone',
  'health',
  'dumbbell',
  'ticket',
  'plane',
  'school',
  'gift',
  'baby',
  'paw',
  'shield',
  'receipt',
  'briefcase',
  'trend',
  'coins',
  'laptop',
  'music',
  'book',
  'wrench',
  'scissors',
  'shapes',
] as const;
export type CategoryIconName = (typeof CATEGORY_ICON_NAMES)[number];

export interface Category {
  id: string;
  /** `null` for a built-in category that keeps its translated name. */
  name: string | null;
  kind: CategoryKind;
  icon: CategoryIconName;
  colorIndex: number;
}

/** The ids are stored in users' data and are keys of the `ledger` translations. */
export const BUILT_IN_CATEGORIES = [
  { id: 'food', kind: 'expense', icon: 'utensils', colorIndex: 1 },
  { id: 'dining', kind: 'expense', icon: 'coffee', colorIndex: 5 },
  { id: 'transport', kind: 'expense', icon: 'bus', colorIndex: 2 },
  { id: 'shopping', kind: 'expense', icon: 'bag', colorIndex: 3 },
  { id: 'housing', kind: 'expense', icon: 'house', colorIndex: 0 },
  { id: 'utilities', kind: 'expense', icon: 'plug', colorIndex: 4 },
  { id: 'health', kind: 'expense', icon: 'health', colorIndex: 3 },
  { id: 'entertainment', kind: 'expense', icon: 'ticket', colorIndex: 0 },
  { id: 'travel', kind: 'expense', icon: 'plane', colorIndex: 2 },
  { id: 'education', kind: 'expense', icon: 'school', colorIndex: 4 },
  { id: 'gifts', kind: 'expense', icon: 'gift', colorIndex: 5 },
  { id: 'fees', kind: 'expense', icon: 'receipt', colorIndex: 6 },
  { id: 'salary', kind: 'income', icon: 'briefcase', colorIndex: 4 },
  { id: 'freelance', kind: 'income', icon: 'laptop', colorIndex: 2 },
  { id: 'interest', kind: 'income', icon: 'trend', colorIndex: 0 },
  { id: 'otherIncome', kind: 'income', icon: 'coins', colorIndex: 1 },
] as const satisfies readonly Omit<Category, 'name'>[];

export type BuiltInCategoryId = (typeof BUILT_IN_CATEGORIES)[number]['id'];
