import type { Page, Series, SeriesSummary } from '@arba/domain';
import { Controller } from '@nestjs/common';

import { allowGroup } from '#modules/groups/group-access';
import { Context, Route, type RequestContext } from '#platform/http/route';

import { allowSeries } from './series-access';
import { getSeriesView, listSeriesViews } from './series-views';
import { SeriesService } from './series.service';

@Controller()
export class SeriesController {
  constructor(private readonly series: SeriesService) {}

  @Route('createSeries', allowGroup('admin'))
  createSeries(@Context() context: RequestContext<'createSeries'>): Promise<Series> {
    return this.series.createSeries(context);
  }

  @Route('listSeries', allowGroup('admin', 'player'))
  listSeries(@Context() context: RequestContext<'listSeries'>): Promise<Page<SeriesSummary>> {
    return listSeriesViews(context);
  }

  @Route('getSeries', allowSeries('admin', 'player'))
  getSeries(@Context() context: RequestContext<'getSeries'>): Promise<Series> {
    return getSeriesView(context, context.params.id);
  }

  @Route('updateSeries', allowSeries('admin'))
  updateSeries(@Context() context: RequestContext<'updateSeries'>): Promise<Series> {
    return this.series.updateSeries(context);
  }

  @Route('endSeries', allowSeries('admin'))
  endSeries(@Context() context: RequestContext<'endSeries'>): Promise<Series> {
    return this.series.endSeries(context);
  }

  @Route('skipSeriesOccurrence', allowSeries('admin'))
  skipOccurrence(@Context() context: RequestContext<'skipSeriesOccurrence'>): Promise<Series> {
    return this.series.skipOccurrence(context);
  }

  @Route('restoreSeriesOccurrence', allowSeries('admin'))
  restoreOccurrence(
    @Context() context: RequestContext<'restoreSeriesOccurrence'>,
  ): Promise<Series> {
    return this.series.restoreOccurrence(context);
  }
}
