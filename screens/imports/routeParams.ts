export type ImportRouteParams = {
  Import: undefined;
  Export: undefined;
};
