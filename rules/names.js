// Titles in English, Spanish, Portuguese, French and German. Any word with a full stop counts too.
const TITLE_PATTERN =
  /\.$|^(mrs?|ms|mx|miss|sir|dra?|doctora?|prof|sra?|srta|señora?|señorita|senhora?|don|do[nñ]a|lic|mme|mlle|herr|frau)$/i;

/** Skips titles. Returns all of a name that may start with the surname: "Mr Silva", "Silva, Ana". */
export function getFirstName(fullName) {
  const words = fullName.replaceAll('.', '. ').split(' ').filter(Boolean);
  const nameIndex = words.findIndex((word) => !TITLE_PATTERN.test(word));
  const isOnlyNameAfterTitle = nameIndex > 0 && nameIndex === words.length - 1;
  const name = words[nameIndex];
  return !name || isOnlyNameAfterTitle || name.endsWith(',') ? fullName : name;
}
