import type { FastifyInstance } from 'fastify';
import { renderThumbnail } from './renderThumbnail';
import { SAMPLE_PUBLICATIONS, type SampleArticle, type SamplePublication } from './sampleArticles';
import { getArticlePath, getThumbnailPath } from './sampleFeeds';

function renderArticlePage(publication: SamplePublication, article: SampleArticle): string {
  return `<!doctype html>
<html lang="${publication.language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${article.title}</title>
<style>
  html { background: #fbf9f4; color: #1d1b16; font: 18px/1.6 Georgia, serif; }
  body { max-width: 36rem; margin: 0 auto; padding: 20px; }
  header { padding-bottom: 12px; border-bottom: 2px solid; font-weight: bold; }
  h1 { font-size: 1.5rem; line-height: 1.25; overflow-wrap: break-word; }
  img { width: 100%; aspect-ratio: 16 / 9; border-radius: 6px; }
  footer { margin-top: 32px; color: #5f5a4e; font: 14px sans-serif; }
</style>
<header>${publication.name}</header>
<article>
  <h1>${article.title}</h1>
  ${article.thumbnail ? `<img src="${getThumbnailPath(article)}" alt="">` : ''}
  ${article.paragraphs.map(paragraph => `<p>${paragraph}</p>`).join('')}
</article>
<footer lang="en">Sample article. The publication and the events are fictional.</footer>
</html>`;
}

/** Serves the page and the thumbnail of each sample article. */
export function addPublisherRoutes(server: FastifyInstance): void {
  for (const publication of SAMPLE_PUBLICATIONS) {
    for (const article of publication.articles) {
      server.get(getArticlePath(article), async (_request, reply) =>
        reply.type('text/html; charset=utf-8').send(renderArticlePage(publication, article)),
      );
      const { thumbnail } = article;
      if (thumbnail) {
        server.get(getThumbnailPath(article), async (_request, reply) =>
          reply.type('image/png').send(await renderThumbnail(thumbnail)),
        );
      }
    }
  }
}
