type Message = {id: string; defaultMessage: string};

/**
 * Marks messages for extraction to `messages/en.json`. react-intl's own
 * function would have each message's arguments spelled out again as types.
 */
export function defineMessages<Name extends string>(
  messages: Record<Name, Message>,
): Record<Name, Message> {
  return messages;
}
