import type {Category} from '../../common/schemas/alert';
import {defineMessages} from '../messages';
import type {IconName} from './Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  person: 'account',
  pet: 'paw',
  item: 'key-variant',
};

export const categoryNames = defineMessages({
  person: {id: 'category.person', defaultMessage: 'Missing Person'},
  pet: {id: 'category.pet', defaultMessage: 'Lost Pet'},
  item: {id: 'category.item', defaultMessage: 'Lost Item'},
});
