import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, useLayoutEffect } from 'react';

import { RowGroup } from '../card';
import { ScrollScreen } from '../screen';
import { SectionHeader } from '../section-header';
import { ArticleRow } from './article-row';
import type { Article } from './article-schema';
import { Callout } from './callout';

/** The body of a screen. It also sets the title of the navigation bar. */
export function ArticleView({ article }: { article: Article }): ReactElement {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ title: article.title }), [navigation, article.title]);
  return (
    <ScrollScreen>
      {article.callout && <Callout {...article.callout} />}
      {article.groups.map(({ title, rows }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <RowGroup>
            {rows.map((row) => (
              <ArticleRow key={JSON.stringify(row)} row={row} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </ScrollScreen>
  );
}
