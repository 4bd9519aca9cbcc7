//! Plans an electric car's trip: energy use, charging time and the choice of stops.
//!
//! Build a [`ChargerIndex`] once per set of stations and a [`Planner`] once per worker, then call
//! [`Planner::plan_trip`]. `docs/planning.md` gives the rules and the model.

mod candidates;
mod chargers;
mod charging;
mod climate;
mod consumption;
mod corridor;
mod forecast;
mod greedy;
mod itinerary;
mod leg;
mod line_usage;
mod nearby;
mod optimized;
mod optimizer;
mod physics;
mod plan;
mod planner;
mod polyline;
mod profile;
mod request;
mod rules;
mod stop_network;
mod stop_search;
mod trip;
mod vehicle;

pub use chargers::{Charger, ChargerIndex};
pub use charging::{ChargingCurve, ChargingTimes};
pub use climate::Climate;
pub use consumption::{Conditions, ConsumptionModel};
pub use plan::{ChargerDistance, Plan, PlannedLeg, PlannedStop};
pub use planner::{PlanError, Planner};
pub use profile::ProfilePoint;
pub use request::{Availability, ChargerDirectory, Mode, PlanRequest};
pub use rules::STOP_OVERHEAD_MIN;
pub use vehicle::Vehicle;
