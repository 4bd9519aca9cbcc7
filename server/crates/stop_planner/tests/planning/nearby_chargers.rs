use stop_planner::{Availability, Mode};

use crate::scenario::*;

fn find_backup_km(scenario: &Scenario) -> Option<u32> {
    let backup = scenario.plan_trip(Mode::Standard).stops[0].backup?;
    Some(scenario.get_station_km(backup.charger_id))
}

#[test]
fn backup_is_nearby_charger_within_arrival_charge() {
    let scenario = Scenario::on_motorway(450).with_stations(&[245.0, 270.0, 290.0]);

    assert_eq!(find_backup_km(&scenario), Some(290));
}

#[test]
fn has_no_backup_beyond_arrival_charge() {
    let scenario = Scenario::on_motorway(450).with_stations(&[270.0, 310.0]);

    assert_eq!(find_backup_km(&scenario), None);
}

#[test]
fn backup_is_not_at_same_site() {
    let scenario = Scenario::on_motorway(450).with_stations(&[269.95, 270.0, 290.0]);

    assert_eq!(find_backup_km(&scenario), Some(290));
}

#[test]
fn backup_is_not_faulty() {
    let mut scenario = Scenario::on_motorway(450).with_stations(&[270.0, 290.0]);
    scenario.add_station(280.0).availability = Availability::Faulty;

    assert_eq!(find_backup_km(&scenario), Some(290));
}

#[test]
fn names_nearest_charger_when_starting_at_reserve() {
    let mut scenario = Scenario::on_motorway(200).with_stations(&[42.0, 70.0]);
    scenario.request.origin = create_point(50.0, 0.0);
    scenario.request.start_pct = 10.0;

    let plan = scenario.plan_trip(Mode::Standard);

    assert_close(plan.nearest_charger.unwrap().distance_km, 8.0);
    assert_eq!(list_reachability(&plan), [false, true]);
}

#[test]
fn first_stop_below_reserve_is_nearest_of_many_behind_origin() {
    let stations_km: Vec<f64> = (0..20).map(|index| 45.2 + 0.2 * f64::from(index)).collect();
    let mut scenario = Scenario::on_motorway(200).with_stations(&stations_km);
    scenario.request.origin = create_point(50.0, 0.0);
    scenario.request.start_pct = 5.0;

    assert_close(scenario.plan_trip(Mode::Standard).stops[0].at_km, 1.0);
}

#[test]
fn destination_charger_is_nearest_by_road() {
    let mut roads = create_motorway_builder(150);
    roads.add_road(
        &[create_point(50.0, 0.0), create_point(100.0, 3.0)],
        MOTORWAY,
    );
    let mut scenario = Scenario::on_graph(roads.build().unwrap(), 100).with_stations(&[120.0]);
    scenario.add_station_at(create_point(100.0, 3.0));

    let charger = scenario
        .plan_trip(Mode::Standard)
        .destination_charger
        .unwrap();

    assert_close(charger.distance_km, 20.0);
}

/// The destination at km 260 is 60 km past the only charger.
fn create_remote_destination_scenario() -> Scenario {
    Scenario::on_motorway(260).with_stations(&[200.0])
}

#[test]
fn standard_reports_unreachable_destination_charger() {
    let plan = create_remote_destination_scenario().plan_trip(Mode::Standard);

    assert!(plan.is_reachable());
    assert!(!plan.destination_charger.unwrap().is_reachable);
}

#[test]
fn optimized_modes_arrive_with_enough_for_destination_charger() {
    for mode in [Mode::Fastest, Mode::Cheapest] {
        let plan = create_remote_destination_scenario().plan_trip(mode);
        assert!(plan.destination_charger.unwrap().is_reachable);
    }
}

#[test]
fn fastest_meets_destination_pct_where_standard_runs_out_of_stops() {
    let stations_km: Vec<f64> = (1..=140).map(|index| 5.0 * f64::from(index)).collect();
    let mut scenario = Scenario::on_motorway(700).with_stations(&stations_km);
    scenario.request.target_pct = 12;
    scenario.request.destination_pct = Some(40.0);

    assert!(!scenario.plan_trip(Mode::Standard).is_reachable());
    assert!(scenario.plan_trip(Mode::Fastest).arrive_pct >= 40.0);
}

#[test]
fn meets_destination_pct_in_every_mode() {
    let mut scenario = Scenario::on_motorway(450).with_stations(&[250.0, 420.0]);
    scenario.request.destination_pct = Some(60.0);

    for mode in ALL_MODES {
        let plan = scenario.plan_trip(mode);
        assert!(plan.arrive_pct >= 60.0);
        assert!(list_charge_targets(&plan).iter().all(|&pct| pct <= 80));
    }
}

#[test]
fn destination_pct_leaves_reserve_at_stops_unchanged() {
    let mut scenario = Scenario::on_motorway(450).with_stations(&[100.0, 270.0, 420.0]);
    scenario.request.destination_pct = Some(60.0);

    assert_eq!(scenario.plan_stops_km(Mode::Standard), [270, 420]);
}

#[test]
fn charges_above_target_for_destination_pct() {
    let mut scenario = Scenario::on_motorway(300).with_stations(&[250.0]);
    scenario.request.destination_pct = Some(80.0);

    for mode in ALL_MODES {
        assert_eq!(list_charge_targets(&scenario.plan_trip(mode)), [95]);
    }
}

#[test]
fn approaches_unattainable_destination_pct() {
    let mut scenario = Scenario::on_motorway(420).with_stations(&[250.0]);
    scenario.request.destination_pct = Some(90.0);

    for mode in ALL_MODES {
        let plan = scenario.plan_trip(mode);
        assert!(plan.is_reachable());
        assert!(plan.arrive_pct >= 49.0);
    }
}
