//! Exact choice of stops and whole-percent charge targets along an ordered list of chargers.

use crate::charging::ChargingTimes;
use crate::rules::{ChargeLimits, LegCost, MIN_ADDED_PCT, STOP_OVERHEAD_MIN};

/// Penalties that outweigh any trip's time or price, so that each is paid only where no plan
/// avoids it. Exceeding the charge target ranks worse than using a last-resort charger.
const ABOVE_TARGET_PENALTY: f64 = 1e8;
const LAST_RESORT_PENALTY: f64 = 1e6;

/// What a stop must save when price counts, so that a negligible saving adds no stop.
const STOP_OVERHEAD_TRY: f64 = 20.0;

/// A charger at which the optimiser may stop.
#[derive(Clone, Debug)]
pub(crate) struct StopOption {
    pub times: ChargingTimes,
    pub try_per_pct: f64,
    pub is_last_resort: bool,
}

/// The objective is `duration_min + minutes_per_try × cost_try`. Nodes are numbered in travel
/// order: 0 is the origin, `index + 1` is `options[index]` and the last is the destination.
pub(crate) struct ChargingProblem<'a> {
    pub options: &'a [StopOption],
    pub limits: ChargeLimits,
    pub minutes_per_try: f64,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub(crate) struct ScheduledStop {
    pub node: usize,
    pub charge_to_pct: u8,
}

/// The best known way to reach a state.
#[derive(Clone, Copy)]
struct Label {
    objective: f64,
    previous: ScheduledStop,
}

const UNREACHED: Label = Label {
    objective: f64::INFINITY,
    previous: ScheduledStop {
        node: 0,
        charge_to_pct: 0,
    },
};

/// A node's labels, indexed by departure charge.
type Labels = [Label; 101];

impl ChargingProblem<'_> {
    /// Dynamic programme over `(node, departure charge)`. `get_leg(from, to)` is `None` for a leg
    /// that may not be driven. Returns `None` when no schedule keeps the limits.
    pub fn find_best_schedule(
        &self,
        get_leg: impl Fn(usize, usize) -> Option<LegCost>,
    ) -> Option<Vec<ScheduledStop>> {
        let mut labels: Vec<Labels> = Vec::with_capacity(self.options.len() + 1);
        labels.push([UNREACHED; 101]);
        for option in self.options {
            let node = labels.len();
            labels.push(self.label_departures(option, &labels, |from| get_leg(from, node)));
        }

        let mut best = UNREACHED;
        for from in 0..labels.len() {
            let Some(leg) = get_leg(from, labels.len()) else {
                continue;
            };
            let required_pct = self.limits.get_final_departure_pct(&leg);
            self.visit_departures(&labels, from, required_pct, |_, label| {
                let objective = label.objective + leg.duration_min;
                if objective < best.objective {
                    best = Label { objective, ..label };
                }
            });
        }
        best.objective.is_finite().then(|| {
            let mut stops = Vec::new();
            let mut stop = best.previous;
            while stop.node != 0 {
                stops.push(stop);
                stop = labels[stop.node][usize::from(stop.charge_to_pct)].previous;
            }
            stops.reverse();
            stops
        })
    }

    /// Charging from `a` to `d` costs `value(d) - value(a)`, so arrivals are grouped by the lowest
    /// departure charge they allow, and a running minimum serves every higher one.
    fn label_departures(
        &self,
        option: &StopOption,
        labels: &[Labels],
        get_leg_from: impl Fn(usize) -> Option<LegCost>,
    ) -> Labels {
        let minutes_per_pct = self.minutes_per_try * option.try_per_pct;
        let get_value = |pct: f64| option.times.get_minutes_from_empty(pct) + minutes_per_pct * pct;

        let mut departures = [UNREACHED; 101];
        for from in 0..labels.len() {
            let Some(leg) = get_leg_from(from) else {
                continue;
            };
            let required_pct = self.limits.get_departure_pct(&leg);
            self.visit_departures(labels, from, required_pct, |departure_pct, label| {
                let arrival_pct = departure_pct - leg.used_pct;
                let objective = label.objective + leg.duration_min - get_value(arrival_pct);
                let lowest_departure = (arrival_pct + MIN_ADDED_PCT) as usize + 1;
                if let Some(best) = departures.get_mut(lowest_departure)
                    && objective < best.objective
                {
                    *best = Label { objective, ..label };
                }
            });
        }

        let overhead = STOP_OVERHEAD_MIN + self.minutes_per_try * STOP_OVERHEAD_TRY;
        let mut best = UNREACHED;
        for (pct, departure) in departures.iter_mut().enumerate() {
            if departure.objective < best.objective {
                best = *departure;
            }
            *departure = best;
            departure.objective += get_value(pct as f64) + overhead;
            if option.is_last_resort {
                departure.objective += LAST_RESORT_PENALTY;
            }
            if pct > usize::from(self.limits.target_pct) {
                departure.objective += ABOVE_TARGET_PENALTY;
            }
        }
        departures
    }

    /// Calls `visit` with each departure charge at `node` of at least `required_pct`, and a label
    /// that points back to that departure.
    fn visit_departures(
        &self,
        labels: &[Labels],
        node: usize,
        required_pct: f64,
        mut visit: impl FnMut(f64, Label),
    ) {
        if node == 0 {
            if self.limits.start_pct >= required_pct {
                let origin = Label {
                    objective: 0.0,
                    ..UNREACHED
                };
                visit(self.limits.start_pct, origin);
            }
            return;
        }
        for charge_to_pct in required_pct.ceil() as u8..=100 {
            let objective = labels[node][usize::from(charge_to_pct)].objective;
            let previous = ScheduledStop {
                node,
                charge_to_pct,
            };
            visit(
                f64::from(charge_to_pct),
                Label {
                    objective,
                    previous,
                },
            );
        }
    }
}
