import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';
import { darkTheme } from '../../theme/themes';
import { Bars } from './Bars';

it('draws a native path for each count and a label for each count above 0', async () => {
  await render(
    <ThemeProvider theme={darkTheme}>
      <Bars counts={[2, 0, 1_200]} width={300} height={120} />
    </ThemeProvider>,
  );
  const findAll = (type: string) =>
    screen.container.queryAll(element => element.type === type);

  expect(findAll('RNSVGPath')).toHaveLength(3);
  expect(findAll('RNSVGTSpan').map(({ props }) => props.content)).toEqual([
    '2',
    '1,200',
  ]);
});
