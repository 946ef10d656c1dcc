/** LANGUAGE_CODES of src/constants/languages.js as native language tags, sorted. */
const EXPECTED_LANGUAGE_TAGS =
  "ar cs da de el en es fi fr he hi hr hu id is it ja ko nb nl pl pt ro ru sv th tr uk vi zh-Hans".split(
    " ",
  );

module.exports = { EXPECTED_LANGUAGE_TAGS };
