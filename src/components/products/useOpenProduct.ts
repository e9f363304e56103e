import { useNavigation } from '@react-navigation/native';
import { useAppDispatch } from '../../utils/store/hooks';
import { logClick } from '../../utils/store/thunks/products';
import type { Product } from '../../utils/store/types';

/** Opens a product's page at its shop, and logs the click. */
export function useOpenProduct(): (product: Product & { available?: boolean }) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return ({ id, productUrl, retailer, available = true }) => {
    dispatch(logClick(id));
    navigation.navigate('Browser', { productId: id, url: productUrl, retailer, available });
  };
}
