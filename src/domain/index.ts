// The core calculations, for use outside the app. App code imports each from its own module.
export { parseAmountInput } from './amountInput';
export { getHeatLevel } from './calendar/heatLevel';
export { getDueDate } from './dueDates/dueDate';
export { buildAmortizationSchedule } from './loans/amortization';
export { calculatePayoffPlan } from './payoff/payoffPlan';
export { getPriceLow } from './prices/priceLow';
