import type { ConversationScript } from "../conversationScript";

export const PRICE_SCRIPTS: ConversationScript[] = [
  {
    difficulty: "easy",
    promptText: "Wie viel muss der Kunde bezahlen?",
    turns: [
      { voice: "male", text: "Guten Morgen, ich hätte gern {rollCount} Brötchen und ein Schwarzbrot." },
      { voice: "female", text: "Gern. Darf es sonst noch etwas sein?" },
      { voice: "male", text: "Nein danke, das ist alles." },
      { voice: "female", text: "Das macht dann {answer}." },
    ],
    slots: {
      rollCount: { form: "cardinal", values: ["4", "6"] },
      answer: { form: "price", values: ["5,80", "7,20"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Was kostet ein Kilo Erdbeeren?",
    turns: [
      { voice: "female", text: "Die Erdbeeren sehen aber gut aus. Was kostet das Kilo?" },
      { voice: "male", text: "{answer}. Die sind ganz frisch, direkt vom Feld." },
      { voice: "female", text: "Schön, dann nehme ich ein Kilo." },
    ],
    slots: {
      answer: { form: "price", values: ["6,50", "8,90"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Was kostet der Eintritt für das Kind?",
    turns: [
      { voice: "male", text: "Guten Tag, was kostet der Eintritt ins Schwimmbad?" },
      { voice: "female", text: "Erwachsene zahlen {adultPrice}, Kinder {answer}." },
      { voice: "male", text: "Dann bitte eine Karte für mich und eine für meine Tochter." },
    ],
    slots: {
      adultPrice: { form: "price", values: ["6,00", "7,50"] },
      answer: { form: "price", values: ["3,50", "4,00"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Wie viel Prozent Rabatt gibt es auf Schuhe?",
    turns: [
      { voice: "male", text: "Liebe Kundinnen und Kunden, wir brauchen Platz für die neue Mode." },
      {
        voice: "male",
        text: "Nur heute sind alle Mäntel {coatDiscount} Prozent günstiger, alle Schuhe sogar {answer} Prozent.",
      },
    ],
    slots: {
      coatDiscount: { form: "cardinal", values: ["20", "15"] },
      answer: { form: "cardinal", values: ["35", "40"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Was kostet der Kaffee diese Woche?",
    turns: [
      { voice: "female", text: "Liebe Kunden, beachten Sie bitte unser Angebot der Woche." },
      {
        voice: "female",
        text: "Filterkaffee, die große Packung, jetzt für nur {answer} statt {regular}. Greifen Sie zu!",
      },
    ],
    slots: {
      answer: { form: "shortPrice", values: ["6,99", "5,79"] },
      regular: { form: "shortPrice", values: ["9,49", "8,29"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wie viel bezahlt die Frau für die Lampe?",
    turns: [
      { voice: "female", text: "Was möchten Sie für die alte Lampe haben?" },
      { voice: "male", text: "{asked}. Die ist noch von meiner Oma." },
      { voice: "female", text: "Das ist mir zu viel. Ich gebe Ihnen {offered}." },
      { voice: "male", text: "Sagen wir {answer}, dann gehört sie Ihnen." },
      { voice: "female", text: "Einverstanden." },
    ],
    slots: {
      asked: { form: "price", values: ["35,00", "60,00"] },
      offered: { form: "price", values: ["20,00", "40,00"] },
      answer: { form: "price", values: ["28,00", "47,00"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wie viel bezahlt die Frau mit Trinkgeld?",
    turns: [
      { voice: "female", text: "Ich möchte bitte zahlen. Ich hatte die Suppe und den Fisch." },
      { voice: "male", text: "Das macht zusammen {bill}. Hat es Ihnen geschmeckt?" },
      { voice: "female", text: "Ja, sehr gut. Hier sind {answer}, stimmt so." },
      { voice: "male", text: "Vielen Dank!" },
    ],
    slots: {
      bill: { form: "price", values: ["24,60", "31,40"] },
      answer: { form: "price", values: ["27,00", "35,00"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wie viel Gramm Käse kauft die Kundin?",
    turns: [
      { voice: "female", text: "Ich hätte gern {requested} Gramm von dem Bergkäse aus dem Angebot." },
      { voice: "male", text: "Darf es ein bisschen mehr sein? Das Stück hier wiegt {answer} Gramm." },
      { voice: "female", text: "Ja, das ist in Ordnung." },
    ],
    slots: {
      requested: { form: "cardinal", values: ["200", "300"] },
      answer: { form: "cardinal", values: ["235", "318"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Bis wann gilt der Gutschein?",
    turns: [
      {
        voice: "female",
        text: "Ich habe hier noch einen Gutschein über {amount}. Kann ich damit die Bücher bezahlen?",
      },
      { voice: "male", text: "Moment, ich schaue nach. Ja, der gilt noch bis zum {answer}." },
    ],
    slots: {
      amount: { form: "price", values: ["25,00", "50,00"] },
      answer: { form: "dativeDate", values: ["31.12.2028", "30.06.2029"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Was kostet das Hemd wirklich?",
    turns: [
      {
        voice: "male",
        text: "Entschuldigung, Sie haben mir für das Hemd {charged} berechnet. Ist es nicht reduziert?",
      },
      { voice: "female", text: "Sie haben recht, es kostet nur {answer}. Sie bekommen {refund} zurück." },
    ],
    slots: {
      charged: { form: "shortPrice", values: ["49,95", "39,90"] },
      answer: { form: "shortPrice", values: ["34,95", "27,90"] },
      refund: { form: "price", values: ["15,00", "12,00"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Was kostet die Reparatur insgesamt?",
    turns: [
      {
        voice: "male",
        text: "Hallo, Frau Neumann, hier ist der Fahrradladen. Ihr Rad braucht leider neue Bremsen.",
      },
      {
        voice: "male",
        text: "Die Ersatzteile kosten {parts}, mit der Arbeit kommen wir auf {answer}. Sollen wir das machen?",
      },
    ],
    slots: {
      parts: { form: "price", values: ["38,50", "46,80"] },
      answer: { form: "price", values: ["87,40", "112,60"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Wie viele Kilometer ist das blaue Auto gefahren?",
    turns: [
      { voice: "male", text: "Warum ist das blaue Auto so viel billiger als das rote?" },
      { voice: "female", text: "Das rote ist erst {otherMileage} Kilometer gefahren, das blaue schon {answer}." },
      { voice: "male", text: "Das ist allerdings eine Menge." },
    ],
    slots: {
      otherMileage: { form: "cardinal", values: ["42000", "28000"] },
      answer: { form: "cardinal", values: ["137500", "163400"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Was kostet die Waschmaschine mit Lieferung?",
    turns: [
      { voice: "female", text: "Die Waschmaschine für {basePrice} gefällt mir. Liefern Sie die auch nach Hause?" },
      { voice: "male", text: "Natürlich, mit Lieferung kostet sie {answer}. Das alte Gerät nehmen wir kostenlos mit." },
    ],
    slots: {
      basePrice: { form: "price", values: ["449,00", "629,00"] },
      answer: { form: "price", values: ["488,90", "658,50"] },
    },
  },
];
