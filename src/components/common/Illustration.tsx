import Svg, { G, Path } from "react-native-svg";

const WIDTH = 84;
const HEIGHT = 64;

const drawCircle = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

const drawDots = (xs: number[], ys: number[]) => ys.flatMap((y) => xs.map((x) => `M${x} ${y}h0.01`)).join("");

/** Line art on an 84 × 64 grid, in a thin and a bold stroke. */
const DRAWINGS = {
  numbers: {
    thin: "M58 9Q42-1 26 10M28 3l-2 7l7 1M26 55Q42 65 58 54M56 61l2-7l-7-1",
    bold: "M32 44V20L19 38H37M48 21H64L54 44",
  },
  dates: {
    thin: `M23 10H61a7 7 0 0 1 7 7V52a7 7 0 0 1-7 7H23a7 7 0 0 1-7-7V17a7 7 0 0 1 7-7M16 24H68M30 5V15M54 5V15${drawCircle(56, 36, 5)}`,
    bold: drawDots([28, 42], [36, 48]) + drawDots([56], [48]),
  },
  times: {
    thin: `${drawCircle(42, 32, 28)}M42 9V13M65 32H61M19 32H23M42 32V53M42 32L31.5 42.5`,
    bold: drawDots([42], [32]),
  },
  money: {
    thin: `${drawCircle(34, 32, 26)}M44 22.5a12.5 12.5 0 1 0 0 19M19 29H37M19 35H35M57 9a29 29 0 0 1 0 46M67 12a29 29 0 0 1 0 40`,
    bold: "",
  },
  phone: {
    thin: "M24 3H44a7 7 0 0 1 7 7V54a7 7 0 0 1-7 7H24a7 7 0 0 1-7-7V10a7 7 0 0 1 7-7M30 10H38M59 24a12 12 0 0 1 0 16M66 17a22 22 0 0 1 0 30",
    bold: drawDots([26, 34, 42], [25, 34, 43]) + drawDots([34], [52]),
  },
  conversation: {
    thin: "M13 5H45a7 7 0 0 1 7 7V27a7 7 0 0 1-7 7H25L15 43V34H13a7 7 0 0 1-7-7V12a7 7 0 0 1 7-7M18 17V22M25 12V27M32 15V24M39 18V21M58 23H71a7 7 0 0 1 7 7V45a7 7 0 0 1-7 7H69V61L59 52H42a7 7 0 0 1-7-7V40",
    bold: "",
  },
  checklist: {
    thin: "M33 9H27a6 6 0 0 0-6 6V55a6 6 0 0 0 6 6H57a6 6 0 0 0 6-6V15a6 6 0 0 0-6-6H51M36 4H48a3 3 0 0 1 3 3V11a3 3 0 0 1-3 3H36a3 3 0 0 1-3-3V7a3 3 0 0 1 3-3M73 14V22M69 18H77M10 40V48M6 44H14",
    bold: "M32 38l7 7l13-15",
  },
  stopwatch: {
    thin: `${drawCircle(42, 37, 24)}M42 13V5M35 4H49M60 20l5-5M42 18V22M61 37H57M23 37H27M42 56V52M42 37L51 27`,
    bold: drawDots([42], [37]),
  },
  chart: {
    thin: "M14 8V52a4 4 0 0 0 4 4H72M24 30L37 20L47 26L66 10M58 9L66 10L66 18",
    bold: "M27 47V43M40 47V35M53 47V38M66 47V29",
  },
  problem: {
    thin: "M37 9a6 6 0 0 1 10 0L69 48a6 6 0 0 1-5 9H20a6 6 0 0 1-5-9Z",
    bold: `M42 24V36${drawDots([42], [46])}`,
  },
};

export type IllustrationName = keyof typeof DRAWINGS;

type Props = { name: IllustrationName; color: string; height: number };

export function Illustration({ name, color, height }: Props) {
  const { thin, bold } = DRAWINGS[name];
  return (
    <Svg aria-hidden width={(height * WIDTH) / HEIGHT} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <G stroke={color} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={thin} strokeWidth={2.4} />
        {bold !== "" && <Path d={bold} strokeWidth={4.6} />}
      </G>
    </Svg>
  );
}
