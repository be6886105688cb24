export const en = {
  refusals: {
    tooLarge: 'This file is over 5 MB. Export a shorter period and import it in parts.',
    tooManyRows:
      'This file has more than 5,000 rows. Export a shorter period and import it in parts.',
    pdf: 'This is a PDF. Download the statement from your bank as CSV, OFX, QFX or QIF instead.',
    workbook:
      'This is a spreadsheet workbook or a ZIP archive. Open it, save the sheet as CSV and pick that file.',
    otherFile: 'This is not a CSV, OFX, QFX or QIF file. Download one of those from your bank.',
    noTransactions:
      'This file has no rows with a date and an amount. Check the period and export it again as CSV, OFX, QFX or QIF.',
    unclosedQuote:
      'A quotation mark on line {{lineNumber}} is never closed. Fix that line or download the file again.',
    truncated: 'This file ends in the middle of a transaction. Download it again.',
  },
  rejections: {
    missingDate: 'No date',
    invalidDate: 'Not a valid date',
    missingAmount: 'No amount',
    invalidAmount: 'Not a valid amount',
    unknownDirection: 'Neither debit nor credit',
    extraColumns: 'More columns than the header',
    pending: 'Still pending',
    canceled: 'Canceled or declined',
    balance: 'A balance or total',
  },
};
