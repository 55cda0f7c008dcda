import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Sets the title of the route, which a browser shows in its tab, once `title` is known. */
export function useScreenTitle(title: string | undefined) {
  const navigation = useNavigation();

  useEffect(() => {
    if (title) {
      navigation.setOptions({title});
    }
  }, [navigation, title]);
}
