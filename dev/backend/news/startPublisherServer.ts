import Fastify from 'fastify';
import { generateRssFeed } from 'feedsmith';
import type { NewsFeed } from '../../../backend/src/config/loadConfig';
import { addPublisherRoutes } from './addPublisherRoutes';
import { SAMPLE_PUBLICATIONS, type SamplePublication } from './sampleArticles';
import { buildFeedArticles } from './sampleFeeds';

type PublisherServer = { newsFeeds: NewsFeed[]; close(): Promise<void> };

function getFeedPath(publication: SamplePublication): string {
  return `/dev/feeds/${publication.slug}.xml`;
}

function renderFeed(publication: SamplePublication, origin: string, now: number): string {
  return generateRssFeed({
    title: publication.name,
    description: 'Fictional sample articles',
    link: origin,
    items: buildFeedArticles(publication, origin, now).map(article => ({
      title: article.title,
      link: article.url,
      pubDate: article.publishedAt,
      media: article.imageUrl ? { thumbnails: [{ url: article.imageUrl }] } : undefined,
    })),
  });
}

/** Serves the sample publications as RSS on loopback, for the real backend's news job. */
export async function startPublisherServer(getTime: () => number): Promise<PublisherServer> {
  const server = Fastify({ forceCloseConnections: true });
  addPublisherRoutes(server);
  for (const publication of SAMPLE_PUBLICATIONS) {
    server.get(getFeedPath(publication), async (_request, reply) =>
      reply
        .type('application/rss+xml')
        .send(renderFeed(publication, server.listeningOrigin, getTime())),
    );
  }
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    newsFeeds: SAMPLE_PUBLICATIONS.map(publication => ({
      language: publication.language,
      source: publication.name,
      url: origin + getFeedPath(publication),
    })),
    close: () => server.close(),
  };
}
