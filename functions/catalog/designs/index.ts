import type { Design } from '../design';
import { BIRTHDAY_DESIGNS } from './birthdays';
import { CORPORATE_DESIGNS } from './corporate';
import { HOLIDAY_DESIGNS } from './holidays';
import { WEDDING_DESIGNS } from './weddings';

/** In the shop's order: the first of each category, then the second, and so on. */
export const DESIGNS: Design[] = [
  WEDDING_DESIGNS,
  BIRTHDAY_DESIGNS,
  CORPORATE_DESIGNS,
  HOLIDAY_DESIGNS,
]
  .flatMap((designs) => designs.map((design, rank) => ({ design, rank })))
  .sort((first, second) => first.rank - second.rank)
  .map(({ design }) => design);
