export const knowledgeGames = {};
