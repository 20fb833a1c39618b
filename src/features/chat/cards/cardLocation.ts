export interface CardLocation {
  messageId: string;
  cardIndex: number;
}

export function formatCardId({ messageId, cardIndex }: CardLocation): string {
  return `${messageId}/${cardIndex}`;
}

export function parseCardId(cardId: string): CardLocation {
  const [messageId = '', cardIndex] = cardId.split('/');
  return { messageId, cardIndex: Number(cardIndex) };
}
