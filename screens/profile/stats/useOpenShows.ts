import { useNavigation } from '@react-navigation/native';
import type { DiaryShow } from '../../../model/show';

/** Returns the function that opens the tickets behind a bar or a row. */
export function useOpenShows(): (title: string, shows: DiaryShow[]) => void {
  const navigation = useNavigation();
  return (title, shows) =>
    navigation.navigate('ShowList', {
      title,
      showIds: shows.map(({ id }) => id),
    });
}
