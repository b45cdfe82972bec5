import { type CSSAnimationProperties, useReducedMotion } from "react-native-reanimated";

export const FADE_IN_UP: CSSAnimationProperties = {
  animationName: {
    from: { opacity: 0.3, transform: [{ translateY: 14 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: 200,
  animationTimingFunction: "ease-out",
};

export const SHAKE: CSSAnimationProperties = {
  animationName: {
    "0%": { transform: [{ translateX: 0 }] },
    "25%": { transform: [{ translateX: -4 }] },
    "50%": { transform: [{ translateX: 4 }] },
    "75%": { transform: [{ translateX: -2 }] },
    "100%": { transform: [{ translateX: 0 }] },
  },
  animationDuration: 300,
  animationDelay: 160,
};

export const GROW_FROM_BOTTOM: CSSAnimationProperties = {
  animationName: { from: { transform: [{ scaleY: 0 }] }, to: { transform: [{ scaleY: 1 }] } },
  animationDuration: 450,
  animationTimingFunction: "ease-out",
};

/** Returns `style` unless Reduce Motion is on, which Reanimated's CSS animations do not obey by themselves. */
export function useMotion<T>(style: T): T | undefined {
  return useReducedMotion() ? undefined : style;
}
