export const cardStorage = localStorage;
