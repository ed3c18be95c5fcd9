import { getRotatingTone, type Tone } from './tokens';

/** Returns the letter and the color that stand for a name. The same name always gets the same color. */
export function getAvatar(name: string): { initial: string; tone: Tone } {
  const [firstCharacter = '?'] = name;
  return {
    initial: firstCharacter.toUpperCase(),
    tone: getRotatingTone(firstCharacter.charCodeAt(0) + name.length),
  };
}
