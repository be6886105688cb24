export type CardRoutes = {
  CardDetail: { cardId: string };
  CardForm: { cardId?: string } | undefined;
};
