import type { AreaScreens } from '../../config/routes';
import ArticleScreen from './ArticleScreen';
import NewsScreen from './NewsScreen';

export const newsScreens: AreaScreens = { News: NewsScreen, Article: ArticleScreen };
