/** Length in code points, so that an emoji is not charged double. */
export const lengthOf = (text: string): number => Array.from(text).length;
