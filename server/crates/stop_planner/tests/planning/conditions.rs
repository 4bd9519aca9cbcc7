use geodesy::Coordinate;
use stop_planner::{Climate, Conditions, Mode};

use crate::scenario::*;

fn create_conditions(speed_kmh: f64, temperature_c: f64) -> Option<Conditions> {
    Conditions::from_optional(Some(speed_kmh), Some(temperature_c))
}

fn create_hilly_scenario(length_km: u32, get_elevation_m: fn(f64) -> f64) -> Scenario {
    let terrain = |coordinate: Coordinate| Some(get_elevation_m(get_north_km(coordinate)) as f32);
    let graph = create_motorway_builder(length_km)
        .build_with_terrain(&terrain)
        .unwrap();
    Scenario::on_graph(graph, length_km)
}

#[test]
fn high_speed_shortens_driving_and_uses_more_charge() {
    let mut scenario = Scenario::on_motorway(130);
    scenario.request.conditions = create_conditions(130.0, 20.0);

    let plan = scenario.plan_trip(Mode::Standard);

    assert_close(plan.driving_min, 60.0);
    assert!(plan.arrive_pct < 90.0 - 130.0 / KM_PER_PCT - 10.0);
}

#[test]
fn conditions_never_use_less_than_flat_factor() {
    let mut scenario = create_hilly_scenario(170, |km| 2000.0 - 10.0 * km);
    scenario.request.conditions = create_conditions(80.0, 20.0);

    assert_close(scenario.plan_trip(Mode::Standard).arrive_pct, 40.0);
}

#[test]
fn climb_uses_more_energy_than_descent() {
    let mut scenario = create_hilly_scenario(100, |km| 10.0 * km);
    scenario.request.conditions = create_conditions(120.0, 20.0);
    let climb_kwh = scenario.plan_trip(Mode::Standard).energy_kwh;

    std::mem::swap(
        &mut scenario.request.origin,
        &mut scenario.request.destination,
    );

    assert!(scenario.plan_trip(Mode::Standard).energy_kwh < climb_kwh - 10.0);
}

/// Level to km 100, a summit of 2,700 m at km 130, and sea level again at km 160.
fn create_summit_scenario() -> Scenario {
    let mut scenario =
        create_hilly_scenario(160, |km| (2700.0 - 90.0 * (km - 130.0).abs()).max(0.0));
    scenario.request.conditions = create_conditions(90.0, 20.0);
    scenario.request.start_pct = 68.0;
    scenario
}

#[test]
fn leg_is_unreachable_when_summit_breaks_reserve() {
    let plan = create_summit_scenario().plan_trip(Mode::Standard);

    assert!(plan.arrive_pct > 10.0);
    assert!(!plan.is_reachable());
}

#[test]
fn stops_before_summit_that_would_break_reserve() {
    let scenario = create_summit_scenario().with_stations(&[90.0, 160.0]);

    for mode in ALL_MODES {
        assert_eq!(scenario.plan_stops_km(mode), [90]);
        assert!(
            scenario
                .plan_trip(mode)
                .profile
                .iter()
                .all(|point| point.charge_pct >= 10.0)
        );
    }
}

#[test]
fn expected_lowest_pct_is_negative_where_flat_factor_is_optimistic() {
    let plan = Scenario::on_motorway(270).plan_trip(Mode::Standard);

    assert!(plan.is_reachable());
    assert!(plan.expected_lowest_pct < 0.0);
}

#[test]
fn expected_lowest_pct_is_lower_in_january() {
    let mut scenario = create_hilly_scenario(150, |_| 1000.0);
    let july_pct = scenario.plan_trip(Mode::Standard).expected_lowest_pct;

    scenario.request.climate = Climate::for_month(1).unwrap();

    assert!(scenario.plan_trip(Mode::Standard).expected_lowest_pct < july_pct - 5.0);
}

#[test]
fn expected_conditions_keep_the_reserve() {
    let stations_km: Vec<f64> = (1..60).map(|index| f64::from(index) * 10.0).collect();
    let mut scenario = create_hilly_scenario(600, |km| 3.0 * km).with_stations(&stations_km);
    scenario.request.climate = Climate::for_month(1).unwrap();

    scenario.request.conditions = Some(scenario.plan_trip(Mode::Standard).expected_conditions);

    for mode in ALL_MODES {
        assert!(scenario.plan_trip(mode).expected_lowest_pct >= 10.0);
    }
}

#[test]
fn expected_conditions_keep_more_demanding_request_values() {
    let mut scenario = Scenario::on_motorway(100);
    scenario.request.conditions = create_conditions(140.0, -10.0);

    let expected_conditions = scenario.plan_trip(Mode::Standard).expected_conditions;

    assert_eq!(Some(expected_conditions), scenario.request.conditions);
}
