import { configure } from "@testing-library/react-native";

// The first render compiles React Native when the Babel cache is cold.
configure({ asyncUtilTimeout: 10_000 });
