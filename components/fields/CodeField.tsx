import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Row } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import type { ColorName } from '../../theme/themes';
import { fonts, radius } from '../../theme/tokens';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over six boxes, so that pasting and the system's autofill work. */
export function CodeField({
  code,
  hasError,
  onChange,
}: CodeFieldProps): ReactElement {
  function getBorderColor(index: number): ColorName {
    if (hasError) {
      return 'danger';
    }
    return index === code.length ? 'accent' : 'border';
  }

  return (
    <View>
      <Row $gap="sm" aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <Box key={index} $borderColor={getBorderColor(index)}>
            <Digit maxFontSizeMultiplier={1.4}>{code[index]}</Digit>
          </Box>
        ))}
      </Row>
      <Input
        aria-label="6-digit code"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        value={code}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
      />
    </View>
  );
}

const Box = styled.View<{ $borderColor: ColorName }>`
  flex: 1;
  height: 64px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.control}px;
  border-width: 1px;
  border-color: ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Digit = styled(Text)`
  font-family: ${fonts.monoBold};
  font-size: 26px;
  line-height: 36px;
`;

// iOS sends no touches to a view whose opacity is below 0.01.
const Input = styled.TextInput`
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0.02;
  color: transparent;
`;
