export const SERIALS = Array.from({ length: 8 }, (_, index) => `7A41C00${index + 1}`);
