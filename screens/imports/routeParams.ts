export type ImportRouteParams = {
  Import: undefined;
  SetlistFmImport: { userName: string } | undefined;
  ImportDetail: { importId: string };
  Export: undefined;
};
