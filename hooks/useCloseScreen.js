import { router, useNavigation, useRoute } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useCallback } from 'react';

/**
 * Returns a function that removes the calling route, and does nothing once it is removed.
 * A route with no history is replaced by the Changelog.
 */
export function useCloseScreen() {
	const navigation = useNavigation();
	const { key: routeKey } = useRoute();

	return useCallback(() => {
		const stack = navigation.getState();
		if (stack.routes[0].key === routeKey) {
			router.replace('/');
		} else {
			navigation.dispatch({ ...StackActions.pop(), source: routeKey, target: stack.key });
		}
	}, [navigation, routeKey]);
}
