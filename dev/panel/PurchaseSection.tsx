export const PurchaseSection = () => null;
