import { getScreen } from '@/features/shell/getScreen';

export default getScreen('PasteListScreen');
