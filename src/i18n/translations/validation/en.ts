export const en = {
  required: 'Fill this in',
  invalid: 'Check this value',
  nameTooLong: 'Use 60 characters or fewer',
  amountInvalid: 'Enter the amount in digits',
  amountNegative: 'Enter the amount without a minus sign',
  amountAmbiguous: 'Thousands or decimals? Remove the separator, or use two decimals',
  amountDecimals: 'Use at most two decimals',
  amountTooLarge: 'Enter less than one billion',
  amountPositive: 'Enter more than zero',
  dayOfMonth: 'Enter a day from 1 to 31',
  ratePercent: 'Enter a percentage from 0 to 1000',
};
