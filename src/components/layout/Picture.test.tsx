import { fireEvent, screen } from '@testing-library/react-native';
import { happen, openResult } from '../../pages/testing/openApp';
import { phone } from '../../utils/testing/phone';

const cardPictures = () => screen.getAllByTestId('product-card')[0].queryAll(({ type }) => type === 'Image');

test("a product's picture that failed is tried again on reconnecting", async () => {
  await openResult();
  await happen(() => phone.setOnline(false));
  await fireEvent(cardPictures()[0], 'error');
  await happen(() => phone.setOnline(true));
  await fireEvent(cardPictures()[0], 'error');
  expect(cardPictures()).toHaveLength(0);

  await happen(() => phone.setOnline(false));
  await happen(() => phone.setOnline(true));
  expect(cardPictures()).toHaveLength(1);
});
