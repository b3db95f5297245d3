// expo-localization would load number formats too, which costs a tenth of the first start.
export const languages = (): string[] => navigator.languages.map((tag) => tag.replace(/-.*/, ''));
