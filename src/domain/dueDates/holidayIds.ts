export const FIRST_HOLIDAY_YEAR = 2024;
export const LAST_HOLIDAY_YEAR = 2036;

/** Holidays whose date depends on a moon sighting, and can move until it is announced. */
export const LUNAR_HOLIDAY_IDS = [
  'arafatDay',
  'eidAlAdha',
  'eidAlFitr',
  'islamicNewYear',
  'prophetsBirthday',
] as const;

export type HolidayId =
  | (typeof LUNAR_HOLIDAY_IDS)[number]
  | 'allSaintsDay'
  | 'armisticeDay'
  | 'ascensionDay'
  | 'assumption'
  | 'bastilleDay'
  | 'boxingDay'
  | 'childrensDay'
  | 'christmasDay'
  | 'columbusDay'
  | 'constitutionDay'
  | 'democracyDay'
  | 'earlyMayBankHoliday'
  | 'easterMonday'
  | 'epiphany'
  | 'germanUnityDay'
  | 'goodFriday'
  | 'immaculateConception'
  | 'independenceDay'
  | 'juneteenth'
  | 'laborDay'
  | 'martinLutherKingDay'
  | 'mayDay'
  | 'memorialDay'
  | 'nationalDay'
  | 'newYearsDay'
  | 'republicDay'
  | 'springBankHoliday'
  | 'summerBankHoliday'
  | 'thanksgivingDay'
  | 'veteransDay'
  | 'victoryDay'
  | 'washingtonsBirthday'
  | 'whitMonday'
  | 'youthDay';
