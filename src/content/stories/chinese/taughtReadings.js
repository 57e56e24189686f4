import { GLOSSARY } from './glossary';

export const TAUGHT_READINGS = Object.entries(GLOSSARY).map(
  ([text, [jyutping]]) => ({ text, jyutping }),
);
