.summary {
  margin: 16px 0 12px;
  padding: 16px;
}
.total {
  font-size: clamp(1.75rem, 9vw, 2.125rem);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  line-height: 1.25;
  letter-spacing: -0.02em;
}
@media (min-width: 48rem) {
  .summary {
    position: relative;
    padding: 20px 24px;
  }
  .price-time {
    position: absolute;
    right: 24px;
    bottom: 20px;
  }
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.search {
  position: relative;
  flex: 3 1 280px;
}
.search input {
  padding-left: 48px;
  text-overflow: ellipsis;
}
.search button {
  position: absolute;
  inset: 0 auto 0 0;
  display: grid;
  place-items: center;
  width: 48px;
  border-radius: 12px;
  background: none;
  cursor: pointer;
}
.search svg {
  width: 22px;
  fill: none;
  stroke: var(--on-surface-variant);
  stroke-linecap: round;
  stroke-width: 2;
}

.segments {
  display: flex;
  flex: 1 1 280px;
  flex-wrap: wrap;
  padding: 2px;
  border-radius: 12px;
  background: var(--surface-variant);
}
.segments a {
  display: grid;
  flex: 1 1 auto;
  place-items: center;
  min-height: 44px;
  padding: 0 8px;
  border-radius: 10px;
  color: var(--on-surface-variant);
  font-size: 0.875rem;
  text-decoration: none;
}
.segments a:is(:hover, :active) {
  color: var(--on-surface);
}
.segments a[aria-current] {
  background: var(--selected-segment);
  box-shadow: 0 1px 2px rgb(0 0 0 / 12%);
  color: var(--on-surface);
}

.result-count {
  margin-top: 16px;
}

/* Each column count divides the page size, so only the last page has a partial row. */
.cards {
  display: grid;
  grid-template-columns: repeat(var(--column-count, 2), minmax(0, 1fr));
  gap: 12px;
  margin-top: 16px;
  padding: 0;
  list-style: none;
}
@media (min-width: 35rem) {
  .cards {
    --column-count: 3;
  }
}
@media (min-width: 48rem) {
  .cards {
    --column-count: 4;
  }
}
@media (min-width: 62rem) {
  .cards {
    --column-count: 5;
    gap: 16px;
  }
}

.card {
  display: flex;
  flex-direction: column;
  gap: 2px;
  padding: 8px 8px 12px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 1px 2px rgb(0 0 0 / 6%);
}
.card > :is(h2, p) {
  padding: 0 4px;
}
.card abbr {
  text-decoration: none;
}

.card-name,
.frame-title,
.frame-type {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.card-name {
  margin-top: 8px;
  font-size: 0.9375rem;
  font-weight: 600;
}
.card-value {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 8px;
  margin-top: auto;
  font-variant-numeric: tabular-nums;
}

.badge {
  display: inline-block;
  margin-left: 2px;
  padding: 0 7px;
  border-radius: 8px;
  color: #16181d;
  font-size: 0.6875rem;
  font-weight: 600;
}
.badge-foil {
  background: linear-gradient(100deg, #f6d5f7, #cfe3ff, #cdf5e4);
}
.badge-etched {
  background: linear-gradient(100deg, #f7e3b5, #f1f1f1, #d9dee6);
}

.card-picture {
  position: relative;
  overflow: hidden;
  aspect-ratio: 63 / 88;
  border-radius: 4.8% / 3.4%;
  background: #16181d;
  container-type: inline-size;
}
/* Given a width or height, Chromium would draw a failed image as a box with an icon. */
.card-picture img {
  position: absolute;
  min-width: 100%;
  max-width: 100%;
  min-height: 100%;
}

/* Printed colors, from src/theme/cardColors.ts. They are the same in both themes. */
.tint-W {
  --frame: #d9c793;
  --light: #f3ebc4;
}
.tint-U {
  --frame: #5b9bcf;
  --light: #b3d3ee;
}
.tint-B {
  --frame: #6b6177;
  --light: #c4bacb;
}
.tint-R {
  --frame: #d2654a;
  --light: #f2ac92;
}
.tint-G {
  --frame: #5c9a68;
  --light: #abd3ae;
}
.tint-multicolor {
  --frame: #cfae54;
  --light: #eedba0;
}
.tint-colorless {
  --frame: #9aa2ab;
  --light: #d0cdc8;
}

.frame {
  position: absolute;
  inset: 4cqw 4cqw 8cqw;
  display: flex;
  flex-direction: column;
  gap: 3cqw;
  padding: 3cqw;
  border-radius: 2.5cqw;
  background: var(--frame);
  color: #16181d;
}
.frame-title,
.frame-type {
  border: solid transparent;
  border-width: 2.5cqw 4cqw;
  border-radius: 3cqw;
  background: #f3eee3;
  line-height: 1.25;
}
.frame-title {
  font-size: 7.5cqw;
  font-weight: 600;
}
.frame-type {
  font-size: 6cqw;
}
.frame-art {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  place-content: center;
  gap: 2cqw;
  border-radius: 1.5cqw;
  background: linear-gradient(160deg, var(--light), var(--frame) 140%);
}
.mana {
  min-width: 14cqw;
  padding: 0 2cqw;
  border-radius: 7cqw;
  background: var(--light);
  box-shadow: 0 0 0 0.6cqw #16181d;
  font-size: 7.5cqw;
  font-weight: 700;
  line-height: 14cqw;
  text-align: center;
}

.pager {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  gap: 12px;
  max-width: 480px;
  margin: 24px auto 0;
}
.pager .button {
  padding: 0 12px;
  white-space: nowrap;
}
.pager span {
  font-size: 0.8125rem;
}
.pager [aria-disabled] {
  opacity: 0.4;
  pointer-events: none;
}
