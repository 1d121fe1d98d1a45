import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

/** A view that slides up a little as it appears. */
export default function Rise({ style, ...props }) {
  const [translateY] = useState(() => new Animated.Value(48));
  useEffect(() => {
    const rising = Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rising.start();
    return () => rising.stop();
  }, [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...props} />;
}
