import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a content item. The route's guard checks access. */
export function useOpenContent() {
  const navigation = useNavigation();
  return item => navigation.navigate(item.routeName, { contentId: item.id });
}
